/** The invitations to the user, with Accept and Decline. It needs no open workspace. */
export function ReceivedInvitations() {
  return null;
}
