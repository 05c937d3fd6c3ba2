"""Conversations between two users about a subject, and blocking."""
