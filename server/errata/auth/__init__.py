"""Sign-in by emailed code, and session tokens."""
