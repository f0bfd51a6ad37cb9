//! Integration tests, in one binary because each binary links the whole server stack.

mod auth;
mod covers;
mod database_outages;
mod deletion;
mod errors;
mod events;
mod jobs;
mod lifecycle;
mod limits;
mod pull;
mod push;
mod support;
mod wireless;
