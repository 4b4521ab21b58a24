from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field

FILE_NAME_PATTERN = (
    r"^v[0-9]{1,20}"  # format
    r"\.[A-Za-z]{1,64}"  # kind
    r"\.[A-Za-z0-9_-]{1,64}"  # id
    r"\.[0-9]{1,20}"  # updatedAt
    r"\.[A-Za-z0-9_-]{1,64}"  # writeId
    r"\.[0-9]{1,20}$"  # expiresAt
)


class FileParameters(BaseModel):
    name: Annotated[str, Field(pattern=FILE_NAME_PATTERN)]

    @property
    def kind(self) -> str:
        return self.name.split(".")[1]


class FileUpload(BaseModel):
    file: UploadFile


class FileListHeaders(BaseModel):
    if_none_match: str = ""


class FileList(BaseModel):
    names: list[str] = Field(description="Every file name of the account, in no particular order.")
