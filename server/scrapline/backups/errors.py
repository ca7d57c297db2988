class BackupError(Exception):
    """A backup or a restore failed. The message is one line that tells the operator what to correct."""
