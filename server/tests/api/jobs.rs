use serde_json::json;

use crate::support::{
    ProxyMode, ServerProcess, TestApp,
    records::{build_jpeg, build_notes},
    wait_until,
};

const COUNT_NOTICE_JOBS: &str = "SELECT COUNT(*) FROM jobs WHERE payload LIKE '%sendNotice%'";

async fn wait_for_notice_jobs(app: &TestApp) {
    wait_until(async || app.select_count(COUNT_NOTICE_JOBS).await == 0).await;
}

async fn wait_for_job_failure(app: &TestApp) {
    wait_until(async || app.server.read_log().contains("job failed")).await;
}

#[tokio::test]
async fn deletion_notice_goes_to_the_verified_address() {
    let app = TestApp::start().await;

    app.sign_in("ada").delete_library().await;

    let message = app.smtp.wait_for_message().await;
    assert!(message.contains("To: ada@example.test\n"), "{message}");
    assert!(
        message.contains("Subject: Your Linekept cloud library was deleted\n"),
        "{message}"
    );
}

#[tokio::test]
async fn unusable_address_gets_no_notice_and_no_retry() {
    let app = TestApp::start().await;
    for claims in [
        json!({ "email": null }),
        json!({ "email_verified": false }),
        json!({ "email": "ada@example.test\r\nBcc: bo@example.test" }),
        json!({ "email": "unknown@example.test" }),
    ] {
        app.sign_in_with("ada", claims).delete_library().await;
    }

    wait_for_notice_jobs(&app).await;

    assert_eq!(app.smtp.list_messages(), [""; 0]);
}

#[tokio::test]
async fn notice_is_retried_after_smtp_fails() {
    for mode in [ProxyMode::Down, ProxyMode::Silent] {
        let app = TestApp::start_with(&[("SMTP_TIMEOUT_SECONDS", "2")]).await;
        let client = app.sign_in("ada");
        app.smtp_proxy.set_mode(mode);
        client.delete_library().await;
        wait_for_job_failure(&app).await;
        client.push_notes(&build_notes(0..1)).await;

        app.smtp_proxy.set_mode(ProxyMode::Forward);

        assert!(app.smtp.wait_for_message().await.contains("was deleted"));
    }
}

#[tokio::test]
async fn object_deletion_is_retried_after_s3_fails() {
    for mode in [ProxyMode::Down, ProxyMode::Silent] {
        let app = TestApp::start_with(&[("S3_TIMEOUT_SECONDS", "3")]).await;
        let client = app.sign_in("ada");
        client.upload_cover(&build_jpeg(1)).await.expect_status(204);
        app.s3_proxy.set_mode(mode);
        client.delete_library().await;
        wait_for_job_failure(&app).await;
        assert_eq!(app.count_objects(), 1);

        app.s3_proxy.set_mode(ProxyMode::Forward);

        wait_until(async || app.count_objects() == 0).await;
    }
}

#[tokio::test]
async fn running_job_is_retried_after_the_server_is_killed() {
    let mut app = TestApp::start().await;
    app.smtp_proxy.set_mode(ProxyMode::Silent);
    app.sign_in("ada").delete_library().await;
    app.smtp_proxy.wait_for_silent_connection().await;

    app.server.kill().await;
    app.smtp_proxy.set_mode(ProxyMode::Forward);
    app.server = ServerProcess::start(&app.environment).await;

    app.run_jobs_until(async || app.smtp.list_messages().len() == 1)
        .await;
}

#[tokio::test]
async fn two_instances_run_each_job_once() {
    const ACCOUNT_COUNT: usize = 20;
    let app = TestApp::start().await;
    let _second_instance = ServerProcess::start(&app.environment).await;
    for index in 0..ACCOUNT_COUNT {
        app.sign_in(&format!("user{index}")).delete_library().await;
    }

    wait_for_notice_jobs(&app).await;

    assert_eq!(app.smtp.list_messages().len(), ACCOUNT_COUNT);
}

#[tokio::test]
async fn periodic_jobs_reschedule_themselves() {
    const COUNT_RESCHEDULED: &str = "SELECT COUNT(*) FROM jobs
        WHERE attempt_count = 0 AND run_at > NOW(3) + INTERVAL 5 MINUTE";
    let app = TestApp::start().await;

    wait_until(async || app.select_count(COUNT_RESCHEDULED).await == 2).await;
}
