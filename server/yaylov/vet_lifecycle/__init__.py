"""Review decisions and account closure, with their effects on bookings and consultations."""
