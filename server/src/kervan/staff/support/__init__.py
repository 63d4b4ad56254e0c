"""What support staff do for a customer."""
