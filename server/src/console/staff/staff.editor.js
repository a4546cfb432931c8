import { z } from 'zod';
import { emailSchema } from '../../../../common/fields.schema.js';
import { createBlankableTextSchema } from '../../content/fields.schema.js';
import { createFieldProblem } from '../../http/problem.js';
import { addStaff, findStaff, findStaffByEmail, renameStaff } from './staff.queries.js';

const LIST_LINK = { path: '/console/staff', label: 'Staff' };
const NAME_FIELD = { name: 'name', label: 'Name', isOptional: true };
const EMAIL_FIELD = {
  name: 'email',
  label: 'E-mail address',
  type: 'email',
  hint: 'Their sign-in codes go here.',
};

const nameFormSchema = z.object({ name: createBlankableTextSchema(80) });

export const newStaffEditor = {
  load: () => ({}),

  describeForm: () => ({
    title: 'Add a member of staff',
    subtitle: "They will be able to change everything here, and see guests' bookings.",
    backLink: LIST_LINK,
    isNew: true,
    sections: [{ fields: [EMAIL_FIELD, NAME_FIELD] }],
    schema: nameFormSchema.extend({ email: emailSchema }),
  }),

  async save(tx, member) {
    if (await findStaffByEmail(tx, member.email)) {
      throw createFieldProblem('email', 'This address is already on the staff list');
    }
    await addStaff(tx, member);
    return { redirectTo: LIST_LINK.path, notice: `${member.email} can now sign in` };
  },
};

export const staffEditor = {
  load: (db, { request }) => findStaff(db, request.params.id),

  describeForm: ({ id, email }, { staff }) => ({
    title: 'Member of staff',
    subtitle: email,
    backLink: LIST_LINK,
    sections: [{ fields: [NAME_FIELD] }],
    schema: nameFormSchema,
    deletion: id !== staff.id && {
      action: `${LIST_LINK.path}/${id}/delete`,
      label: 'Remove',
      question: `Remove ${email}?`,
      consequence: 'They are signed out at once and cannot sign in again.',
    },
  }),

  async save(tx, { name }, { record }) {
    await renameStaff(tx, record.id, name);
    return { redirectTo: LIST_LINK.path, notice: 'Name saved' };
  },
};
