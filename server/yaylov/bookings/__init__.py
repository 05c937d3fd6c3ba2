"""Weekly schedules, slots and bookings."""
