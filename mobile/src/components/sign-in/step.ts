/** Where the user is in signing in. The address travels along, so that it is typed once. */
export interface Step {
  name: 'password' | 'sign_up' | 'ask_code' | 'code' | 'confirm';
  email: string;
}

export interface StepProps {
  step: Step;
  goTo: (name: Step['name'], email: string) => void;
}
