from typing import Any

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response
from werkzeug.http import parse_etags

from errata.auth.sessions import get_current_user_id, token_auth
from errata.errors import ApiError, ErrorCode
from errata.events import Event, emit_event
from errata.openapi import describe_errors
from errata.sync import storage
from errata.sync.schemas import FileList, FileListHeaders, FileParameters, FileUpload
from errata.sync.uploads import authorize_upload, get_quota_bytes, read_upload

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")

# The `path` converter lets a name with a slash reach validation, which names the cause.
FILE_RULE = "/files/<path:name>"
# A view receives both Flask's raw `name` and the validated `parameters`.
validate_file_name = blueprint.input(FileParameters, location="path", arg_name="parameters")

ETAG_HEADER = {"ETag": {"required": True, "schema": {"type": "string"}}}
LISTING_RESPONSES: dict[int, Any] = {
    200: {"headers": ETAG_HEADER},
    304: {"description": "If-None-Match holds the current ETag", "headers": ETAG_HEADER},
}


@blueprint.get("/files")
@blueprint.auth_required(token_auth)
@blueprint.input(FileListHeaders, location="headers", arg_name="headers")
@blueprint.output(FileList)
@blueprint.doc(operation_id="listFiles", responses=LISTING_RESPONSES)
def list_files(headers: FileListHeaders) -> Response:
    """List the names of the caller's files."""
    user_id = get_current_user_id()
    # Read before the names: a concurrent change then costs one more listing, and is never missed.
    etag = str(storage.find_version(user_id) or "empty")
    # A proxy that compresses the response makes its ETag weak.
    if parse_etags(headers.if_none_match).contains_weak(etag):
        response = Response(status=304)
    else:
        file_list = FileList(names=storage.list_names(user_id))
        response = Response(file_list.model_dump_json(), mimetype="application/json")
    response.set_etag(etag)
    return response


@blueprint.get(FILE_RULE)
@blueprint.auth_required(token_auth)
@validate_file_name
@blueprint.output(FileSchema(), content_type="application/octet-stream")
@blueprint.doc(
    operation_id="downloadFile",
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.VALIDATION_FAILED),
)
def download_file(name: str, parameters: FileParameters) -> Response:
    """Download a file."""
    content = storage.read_file(get_current_user_id(), name)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"File {name} does not exist")
    return Response(content, mimetype="application/octet-stream")


@blueprint.put(FILE_RULE)
@blueprint.auth_required(token_auth)
@validate_file_name
@authorize_upload
@blueprint.input(FileUpload, location="files", arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="uploadFile",
    responses=describe_errors(ErrorCode.ENTITLEMENT_REQUIRED, ErrorCode.STORAGE_QUOTA_EXCEEDED),
)
def upload_file(name: str, parameters: FileParameters, body: FileUpload) -> str:
    """Create or replace a file."""
    user_id = get_current_user_id()
    storage.write_file(user_id, name, read_upload(body.file), get_quota_bytes(parameters.kind))
    emit_event(Event.SYNC_CHANGED, user_id)
    return ""


@blueprint.delete(FILE_RULE)
@blueprint.auth_required(token_auth)
@validate_file_name
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteFile", responses=describe_errors(ErrorCode.VALIDATION_FAILED))
def delete_file(name: str, parameters: FileParameters) -> str:
    """Delete a file if it exists."""
    storage.delete_file(get_current_user_id(), name)
    return ""
