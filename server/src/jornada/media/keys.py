"""File store keys. All files of a workspace share one prefix, and so do those of one media record."""

from uuid import UUID


def get_workspace_prefix(workspace_id: UUID) -> str:
    return f"workspaces/{workspace_id}"


def get_media_prefix(workspace_id: UUID, media_id: UUID) -> str:
    return f"{get_workspace_prefix(workspace_id)}/media/{media_id}"


def get_original_key(workspace_id: UUID, media_id: UUID) -> str:
    return f"{get_media_prefix(workspace_id, media_id)}/original"


def get_thumbnail_key(workspace_id: UUID, media_id: UUID) -> str:
    return f"{get_media_prefix(workspace_id, media_id)}/thumbnail"


def get_chunks_prefix(workspace_id: UUID, media_id: UUID) -> str:
    return f"{get_media_prefix(workspace_id, media_id)}/chunks"


def get_chunk_key(workspace_id: UUID, media_id: UUID, start_offset: int, end_offset: int) -> str:
    """The key names both offsets, so concurrent chunks of different sizes cannot replace each other."""
    return f"{get_chunks_prefix(workspace_id, media_id)}/{start_offset}-{end_offset}"
