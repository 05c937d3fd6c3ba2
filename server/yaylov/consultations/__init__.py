"""Online consultations: a conversation with a vet and an optional shared animal."""
