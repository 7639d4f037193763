/** A valid 96 × 96 PNG, which a browser draws and the server accepts as a logo. */
export const SAMPLE_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAGAAAABgAQMAAADYVuV7AAAABlBMVEWaNBL///+3lSuqAAAAJUlEQVR42mNgGAVkg/9AMFg5VPco3OxBxqGBR6FmDzLOKCADAADeYNcp90J8GgAAAABJRU5ErkJggg==';
