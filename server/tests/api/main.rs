//! Integration tests, in one binary because each binary links the whole server stack.

mod auth;
mod covers;
mod deletion;
mod events;
mod jobs;
mod lifecycle;
mod limits;
mod pull;
mod push;
mod support;
mod wireless;
