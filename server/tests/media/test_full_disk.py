import errno
import os
import random
from unittest.mock import Mock, patch

import pytest

from tests.support.media import build_file_attachment

CONTENT = random.Random(1).randbytes(3 * 1024 * 1024)


@pytest.mark.parametrize(
    ("failing_function", "end_offset"),
    [
        pytest.param("os.fsync", 2000, id="staging a chunk"),
        pytest.param("os.fsync", len(CONTENT), id="storing the file"),
        pytest.param("tempfile.SpooledTemporaryFile.rollover", len(CONTENT), id="receiving the body"),
    ],
)
def test_full_disk_is_a_temporary_failure_that_keeps_the_offset(
    owner, logbook_id, failing_function, end_offset
):
    attachment = build_file_attachment(CONTENT)
    owner.create_entry(logbook_id, attachments=[attachment])
    owner.put_chunk(attachment["id"], CONTENT[:1000])

    with patch(failing_function, Mock(side_effect=OSError(errno.ENOSPC, os.strerror(errno.ENOSPC)))):
        response = owner.put_chunk(attachment["id"], CONTENT[1000:end_offset], 1000)
    owner.put_chunk(attachment["id"], CONTENT[1000:], 1000).raise_for_status()

    assert response.json()["code"] == "service_unavailable"
    assert owner.download_media(attachment["id"]).content == CONTENT
