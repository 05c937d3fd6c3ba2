"""Infrastructure shared by every domain. Imports no domain."""
