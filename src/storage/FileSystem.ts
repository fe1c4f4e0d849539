/** File calls on paths relative to the app's data directory. Each rejects on an I/O error. */
export interface FileSystem {
  exists(path: string): Promise<boolean>;
  /** Null when the file does not exist. */
  read(path: string): Promise<string | null>;
  /** Creates the parent directory if needed. */
  write(path: string, text: string): Promise<void>;
  /** Renames a file or directory. `toPath` must not exist. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** The names in a directory, where "" is the root. A missing directory is empty. */
  list(directory: string): Promise<string[]>;
}
