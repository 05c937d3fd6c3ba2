from sqlmodel import select

from dev.server.query_recorder import QueryRecorder
from yaylov.sync.models import SyncEpoch


async def test_recording_holds_only_the_scans_made_after_its_start(context):
    async def scan_epoch_table():
        async with context.begin_session() as session:
            await session.exec(select(SyncEpoch))

    recorder = QueryRecorder(context.engine)
    await scan_epoch_table()
    recorder.start_recording()

    await scan_epoch_table()

    assert recorder.stop_recording().scanned_row_counts == {"sync_epoch": 1}
