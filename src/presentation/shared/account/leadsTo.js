/** Props that make a field's Return key move on to another field, with the keyboard kept open. */
export const leadsTo = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});
