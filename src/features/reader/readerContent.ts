import type { ReaderTarget } from './readerStore';

export interface ReaderContent<Row> {
  target: ReaderTarget;
  /** The rows of the target's chapter. */
  rows: Row[];
  /** False while `rows` is only the part of the chapter around the target. */
  hasAllRows: boolean;
  /** The key of the row at which the target opens. */
  targetKey: string;
}

export interface ReaderContentQuery<Row> {
  /** Undefined while the content of a new target is being read. */
  content: ReaderContent<Row> | undefined;
  isError: boolean;
  retry: () => void;
}
