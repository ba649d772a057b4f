import {
  addBarcodeSchema,
  approveSubmissionSchema,
  getEditableBarSchema,
  getSubmissionReviewSchema,
  listAuditEntriesSchema,
  mergeBarsSchema,
  mergeMakersSchema,
  mergeSubmissionSchema,
  rejectSubmissionSchema,
  searchBarsByBarcodeSchema,
  updateBarSchema,
  updateMakerSchema,
} from '../../shared/schemas/curationSchemas.js';
import { emptySchema } from '../../shared/schemas/fieldSchemas.js';
import { listAuditEntries } from './auditLog.js';
import { addBarcode, getEditableBar, mergeBars, updateBar } from './barEdits.js';
import { assertCuratorRole } from './curatorRole.js';
import { listUnmatchedBarcodes } from './listUnmatchedBarcodes.js';
import { mergeMakers, updateMaker } from './makerEdits.js';
import { getSubmissionReview, listPendingSubmissions } from './reviewQueue.js';
import { searchBarsByBarcode } from './searchBarsByBarcode.js';
import { approveSubmission, mergeSubmission, rejectSubmission } from './submissionDecisions.js';

function createCuratorCall(schema, handle) {
  return {
    access: 'curator',
    schema,
    async handle(services, caller, input) {
      await assertCuratorRole(services, caller);
      return handle(services, caller, input);
    },
  };
}

export const curationCalls = {
  listPendingSubmissions: createCuratorCall(emptySchema, listPendingSubmissions),
  getSubmissionReview: createCuratorCall(getSubmissionReviewSchema, getSubmissionReview),
  approveSubmission: createCuratorCall(approveSubmissionSchema, approveSubmission),
  rejectSubmission: createCuratorCall(rejectSubmissionSchema, rejectSubmission),
  mergeSubmission: createCuratorCall(mergeSubmissionSchema, mergeSubmission),
  searchBarsByBarcode: createCuratorCall(searchBarsByBarcodeSchema, searchBarsByBarcode),
  getEditableBar: createCuratorCall(getEditableBarSchema, getEditableBar),
  updateBar: createCuratorCall(updateBarSchema, updateBar),
  addBarcode: createCuratorCall(addBarcodeSchema, addBarcode),
  mergeBars: createCuratorCall(mergeBarsSchema, mergeBars),
  updateMaker: createCuratorCall(updateMakerSchema, updateMaker),
  mergeMakers: createCuratorCall(mergeMakersSchema, mergeMakers),
  listUnmatchedBarcodes: createCuratorCall(emptySchema, listUnmatchedBarcodes),
  listAuditEntries: createCuratorCall(listAuditEntriesSchema, listAuditEntries),
};
