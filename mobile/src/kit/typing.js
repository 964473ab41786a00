// A form cannot see why it is unmounted. So fields report typing here, and whatever lets a person
// leave a form reports that: a form that goes at any other time was taken from under their hands.
const LEAVING_TAKES_MS = 3000;

const labelsByForm = new WeakMap();
let leftAt = -Infinity;

export function noteTyping(control, name, label) {
  labelsByForm.set(control, { ...labelsByForm.get(control), [name]: label });
  leftAt = -Infinity;
}

export const forgetTyping = (control) => labelsByForm.delete(control);

export function noteLeaving() {
  leftAt = performance.now();
}

export const isLeaving = () => performance.now() - leftAt < LEAVING_TAKES_MS;

/** `[name, label]` of each field that has been typed in. */
export const typedFields = (control) => Object.entries(labelsByForm.get(control) ?? {});
