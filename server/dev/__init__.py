"""Development tooling: stand-ins, seed data and /dev routes. Never deployed."""
