from yaylov.account_lifecycle.service import DELETION_GRACE_PERIOD


async def request_deletion(client):
    return (await client.post("/account/deletion")).raise_for_status().json()


async def erase_account(client, run_jobs):
    await request_deletion(client)
    await run_jobs()
    client.clock.advance(days=DELETION_GRACE_PERIOD.days)
    await run_jobs()
