"""Dated events: weighings, flock changes, breedings and daily yields."""
