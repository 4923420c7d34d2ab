import { useState } from 'react';
import { AskCodeStep } from '../components/sign-in/AskCodeStep';
import { CodeStep } from '../components/sign-in/CodeStep';
import { PasswordStep } from '../components/sign-in/PasswordStep';
import { SignUpStep } from '../components/sign-in/SignUpStep';
import type { Step } from '../components/sign-in/step';

const STEPS = {
  password: PasswordStep,
  sign_up: SignUpStep,
  ask_code: AskCodeStep,
  code: CodeStep,
  confirm: CodeStep,
};

export function SignInScreen() {
  const [step, setStep] = useState<Step>({ name: 'password', email: '' });
  const Current = STEPS[step.name];
  return <Current step={step} goTo={(name, email) => setStep({ name, email })} />;
}
