import asyncio
from datetime import timedelta

from yaylov.core.jobs import Job, run_scheduler


async def test_scheduler_runs_a_job_again_after_it_fails(context):
    attempts = asyncio.Queue()

    async def fail(_session, _context):
        attempts.put_nowait("attempt")
        raise RuntimeError("Job failure under test.")

    async with asyncio.timeout(30), run_scheduler([Job(fail, timedelta(seconds=0.01))], context):
        observed = [await attempts.get(), await attempts.get()]

    assert observed == ["attempt", "attempt"]
