"""Health records, vaccinations and feeding plans."""
