"""Per-user storage of the app's sync files."""
