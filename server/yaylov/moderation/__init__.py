"""Reports of listings, lots and users, which an admin reviews."""
