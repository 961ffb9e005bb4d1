import { Component, type ReactNode } from "react";
import { failSession } from "../../store/session";
import { Refusal } from "../../types/refusal";

/** Sends a screen that throws to the recovery screen, where the data can still be exported. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    void failSession(new Refusal("crashed", {}, error));
  }

  override render() {
    return this.state.crashed ? null : this.props.children;
  }
}
