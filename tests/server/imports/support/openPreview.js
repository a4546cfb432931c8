import { getInputValue, getPageText } from '../../../support/signInStaff.js';

/**
 * Uploads `content` to the import page at `path`, then previews it with the form fields in
 * `choices`. A string is pasted; a Buffer is sent as a file.
 */
export async function openPreview(staff, path, content, choices = {}) {
  const inputName = path.endsWith('/course') ? 'geoJson' : 'spreadsheet';
  const upload = Buffer.isBuffer(content)
    ? staff.postForm(path, {}, { [inputName]: content })
    : staff.postForm(path, { pastedText: content });
  const { location } = (await upload.expect(303)).headers;
  const page = await staff.postForm(location, choices).expect(200);
  const fingerprint = getInputValue(page, 'fingerprint');
  return {
    location,
    html: page.text,
    text: getPageText(page),
    publish: (changes) =>
      staff.postForm(location, { ...choices, fingerprint, publish: 'yes', ...changes }),
  };
}
