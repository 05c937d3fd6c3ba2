"""Vet profiles, the directory of verified vets, and the view of a shared animal."""
