import Notice from '../../../components/feedback/Notice';
import { typeName } from '../documents/documentLooks';
import { formatDocumentFault } from './wording';

/** Required documents that a live application lacks: staff placed it, or the dates have moved since. */
const DocumentFaults = ({ application: { standing, document_faults: faults } }) =>
  ['pending', 'accepted'].includes(standing) &&
  faults.map((fault) => (
    <Notice
      key={fault.type}
      tone="warning"
      title={typeName(fault.type)}
      text={formatDocumentFault(fault)}
    />
  ));

export default DocumentFaults;
