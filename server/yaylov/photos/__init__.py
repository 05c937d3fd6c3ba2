"""Photo upload, storage and access control."""
