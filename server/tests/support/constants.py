from harness.app_store import to_milliseconds

EMAIL = "learner@example.com"
OTHER_EMAIL = "other@example.com"

FILE_NAME = "v1.mistake.m-1.1700000000000.w_1.0"
FILE_PATH = f"/sync/files/{FILE_NAME}"
OTHER_FILE_NAME = "v1.note.m-1.1700000000001.w_2.0"
ERASURE_FILE_NAME = "v1.erasure.e-1.1700000000002.w_3.0"

# Both are in the past, on either side of the default signedDate of a transaction.
EARLIER_DATE = to_milliseconds("2025-05-01")
LATER_DATE = to_milliseconds("2025-07-01")
