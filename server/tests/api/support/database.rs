use sqlx::{MySql, MySqlPool, migrate::MigrateDatabase};
use url::Url;

const DEFAULT_URL: &str = "mysql://root@127.0.0.1:3306";

/// A uniquely named database on the MySQL server of `DATABASE_URL`. The server under test
/// creates it, and dropping this value deletes it.
pub struct TestDatabase {
    pub url: String,
    pub pool: MySqlPool,
}

impl TestDatabase {
    pub fn new() -> Self {
        let base_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_URL.to_owned());
        let mut url = Url::parse(&base_url).expect("DATABASE_URL is not a URL");
        url.set_path(&format!("linekept_test_{:016x}", rand::random::<u64>()));
        Self {
            pool: MySqlPool::connect_lazy(url.as_str()).unwrap(),
            url: url.into(),
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's runtime cannot be entered again from its own thread.
        let url = self.url.clone();
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()?;
            runtime.block_on(MySql::drop_database(&url))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop the test database: {error}");
        }
    }
}
