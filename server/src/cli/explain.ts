type Failure = NodeJS.ErrnoException & { address?: string; port?: number; hostname?: string };

/** Says in the operator's terms what stopped a command. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, syscall, path = 'a file', address, port, hostname, message } = error as Failure;
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop what is using it, or choose another with --port.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return `${address ?? hostname} is not an address of this machine. Check --host.`;
    case 'EACCES':
    case 'EPERM':
      return syscall === 'listen'
        ? `This user may not listen on port ${port}. Choose another with --port.`
        : `This user may not read or write ${path}.`;
    case 'EROFS':
      return `The disk that holds ${path} is read-only.`;
    case 'ENOENT':
      return `There is no such file or folder: ${path}`;
    case 'ENOTDIR':
    case 'EEXIST':
      return `${path} needs a folder where there is a file.`;
    case 'EISDIR':
      return 'That is a folder. Name a file.';
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return 'That file is not UTF-8. Save it as UTF-8 and try again.';
    case 'ERR_STRING_TOO_LONG':
    case 'ERR_FS_FILE_TOO_LARGE':
      return 'That file is too large. Split it.';
    case 'ENOSPC':
    case 'EDQUOT':
    case 'SQLITE_IOERR_SHMSIZE':
    case 'SQLITE_FULL':
      return 'The disk is full.';
    case 'SQLITE_CANTOPEN':
    case 'SQLITE_READONLY':
    case 'SQLITE_READONLY_DIRECTORY':
      return 'The data folder is read-only, or this user may not write the database in it.';
    case 'SQLITE_BUSY':
      return 'The database is locked, perhaps by a restore. Try again when that has finished.';
    case 'SQLITE_NOTADB':
    case 'SQLITE_CORRUPT':
      return 'The database is damaged. Restore a backup into an empty folder.';
    default:
      return message;
  }
}
