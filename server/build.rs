fn main() {
    // `sqlx::migrate!` does not detect a new migration file by itself.
    println!("cargo:rerun-if-changed=migrations");
}
