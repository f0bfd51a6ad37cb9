use std::{
    process::{ExitStatus, Output, Stdio},
    sync::{Arc, Mutex},
};

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

use super::{Environment, run_with_timeout};

pub struct ServerProcess {
    pub url: String,
    child: Child,
    log: Arc<Mutex<String>>,
}

fn build_command(arguments: &[&str], environment: &Environment) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_linekept-server"));
    command
        .args(arguments)
        .env_clear()
        .envs(environment.clone())
        .kill_on_drop(true);
    command
}

pub async fn run_command(arguments: &[&str], environment: &Environment) -> Output {
    run_with_timeout(build_command(arguments, environment).output())
        .await
        .unwrap()
}

impl ServerProcess {
    pub async fn start(environment: &Environment) -> Self {
        let mut child = build_command(&["serve"], environment)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let url = loop {
            let line = run_with_timeout(lines.next_line()).await.unwrap();
            let event: Value = serde_json::from_str(&line.expect("the server exited")).unwrap();
            if event["message"] == "listening" {
                break format!("http://{}", event["address"].as_str().unwrap());
            }
        };
        let log = Arc::<Mutex<String>>::default();
        let writer = log.clone();
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                writer.lock().unwrap().push_str(&(line + "\n"));
            }
        });
        Self { url, child, log }
    }

    pub fn process_id(&self) -> String {
        self.child.id().unwrap().to_string()
    }

    pub fn read_log(&self) -> String {
        self.log.lock().unwrap().clone()
    }

    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.process_id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        run_with_timeout(self.child.wait()).await.unwrap()
    }
}
