"""Sign-in, tokens and profiles."""
