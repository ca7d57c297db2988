import { execFileSync } from 'node:child_process';

const PRINT_PDF_TEXT =
  'import sys, pypdf; print(*(page.extract_text() for page in pypdf.PdfReader(sys.argv[1]).pages))';

export function readPdfText(filePath: string): string {
  const args = ['-C', 'server', 'run', 'python', '-c', PRINT_PDF_TEXT, filePath];
  return execFileSync('poetry', args, { encoding: 'utf8' }).replace(/\s+/g, ' ');
}
