import { serveActions } from '../_shared/http.js';
import { approve } from './approve.js';
import { listCsv, listPdf } from './lists/actions.js';
import { certificate, signedCopy } from './papers.js';
import { sign } from './sign.js';

serveActions({
  approve,
  sign,
  'signed-copy': signedCopy,
  activate: ({ fileId }, { asCaller }) => asCaller('activate_domiciliation', { p_file_id: fileId }),
  certificate,
  'list-pdf': listPdf,
  'list-csv': listCsv,
});
