import sections from "../assets/content/terms.json";
import { LegalDocument } from "../components/settings/LegalDocument";

export default function TermsRoute() {
  return <LegalDocument title="Terms" subtitle="How Morrow may be used." sections={sections} />;
}
