import sections from "../assets/content/privacy.json";
import { LegalDocument } from "../components/settings/LegalDocument";

export default function PrivacyRoute() {
  return <LegalDocument title="Privacy" subtitle="What you write is yours." sections={sections} />;
}
