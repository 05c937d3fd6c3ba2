"""The development entry point of the API: fake services, test logins and seed data."""
