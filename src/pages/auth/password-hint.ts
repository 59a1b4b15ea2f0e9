export const PASSWORD_HINT = 'At least 12 characters. A few unrelated words work well.';
