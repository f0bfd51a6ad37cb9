mod batches;
mod eligibility;
mod favorites;
mod pairing;
mod refresh;
