"""Staff actions on customers: setup, access, holds, corrections and support cases."""
