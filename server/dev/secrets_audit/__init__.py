"""Records the secrets that pass through a test server, and searches its database and log."""
