"""Yaylov API server."""
