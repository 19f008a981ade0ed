/** The one shape in which every permission is answered. */
export interface Permission {
  granted: boolean;
  /** False once only the system's settings can grant it. */
  canAskAgain: boolean;
}
