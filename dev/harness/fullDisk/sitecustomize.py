"""Makes file writes fail with ENOSPC while the file named by FULL_DISK_MARKER exists.

Python imports this module at start-up when its directory is on PYTHONPATH.
"""

import errno
import os
from pathlib import Path

MARKER_PATH = Path(os.environ["FULL_DISK_MARKER"])

real_fsync = os.fsync


def fsync_unless_full(descriptor: int) -> None:
    if MARKER_PATH.exists():
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
    real_fsync(descriptor)


os.fsync = fsync_unless_full  # type: ignore[assignment]
