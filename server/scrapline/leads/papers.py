"""Reads `Lead.papers`. It is a column, so a lead, vehicle or pickup shows its papers without a query."""

from scrapline.auth.access import PAPER_EDITOR_ROLES
from scrapline.leads.paper_schemas import CheckState, PapersDetail, PaperState, PapersWarning
from scrapline.models import CheckResult, Lead, Paper, RegisterCheck, Role, SellerType, StoredPapers, User

ADDITIONAL_PAPERS = {
    SellerType.OWNER: [],
    SellerType.REPRESENTATIVE: [Paper.WRITTEN_AUTHORIZATION, Paper.REPRESENTATIVE_PROOF],
    SellerType.HEIR: [Paper.DEATH_CERTIFICATE, Paper.SUCCESSION_PROOF],
    SellerType.COMPANY: [Paper.LETTER_OF_AUTHORITY, Paper.REPRESENTATIVE_PROOF],
    SellerType.AUCTION_BUYER: [Paper.SALE_ORDER],
}
UNTOUCHED_PAPERS = StoredPapers(seller_type=None, registered_owner_name="", ready_papers=[], checks={})


def list_required_papers(seller_type: SellerType | None, *, is_unregistered: bool) -> list[Paper]:
    return [
        Paper.INVOICE if is_unregistered else Paper.ORIGINAL_RC,
        Paper.IDENTITY_PROOF,
        *ADDITIONAL_PAPERS[seller_type or SellerType.OWNER],
    ]


def list_missing_papers(papers: StoredPapers, *, is_unregistered: bool) -> list[Paper]:
    """Return the required papers that are not ready, or none if nobody has started on the list."""
    if not papers["seller_type"] and not papers["ready_papers"]:
        return []
    required_papers = list_required_papers(papers["seller_type"], is_unregistered=is_unregistered)
    return [paper for paper in required_papers if paper not in papers["ready_papers"]]


def get_check_result(papers: StoredPapers, check: RegisterCheck) -> CheckResult:
    stored_check = papers["checks"].get(check)
    return stored_check["result"] if stored_check else CheckResult.NOT_CHECKED


def list_problems(papers: StoredPapers | None) -> list[RegisterCheck]:
    return [
        check for check in RegisterCheck if papers and get_check_result(papers, check) == CheckResult.PROBLEM
    ]


def get_papers_warning(lead: Lead) -> PapersWarning | None:
    papers, is_unregistered = lead.papers, lead.is_unregistered
    if list_problems(papers):
        return "problem"
    return "missing" if papers and list_missing_papers(papers, is_unregistered=is_unregistered) else None


def build_check_state(papers: StoredPapers, check: RegisterCheck) -> CheckState:
    if stored_check := papers["checks"].get(check):
        return CheckState(check=check, **stored_check)
    return CheckState(check=check, result=CheckResult.NOT_CHECKED, user_name=None, checked_at=None)


def build_papers_detail(lead: Lead, user: User) -> PapersDetail:
    papers, is_unregistered = lead.papers or UNTOUCHED_PAPERS, lead.is_unregistered
    is_editor = user.role in PAPER_EDITOR_ROLES
    return PapersDetail(
        seller_type=papers["seller_type"],
        registered_owner_name=papers["registered_owner_name"],
        required_papers=[
            PaperState(paper=paper, is_ready=paper in papers["ready_papers"])
            for paper in list_required_papers(papers["seller_type"], is_unregistered=is_unregistered)
        ],
        missing_papers=list_missing_papers(papers, is_unregistered=is_unregistered),
        checks=[build_check_state(papers, check) for check in RegisterCheck if is_editor],
        problems=list_problems(papers) if is_editor else [],
    )


def build_visible_papers(lead: Lead, user: User, *, is_own_work: bool) -> PapersDetail | None:
    """Return None if the papers are untouched or hidden. An agent sees those of their own lead or pickup."""
    can_view = user.role in PAPER_EDITOR_ROLES or (user.role == Role.AGENT and is_own_work)
    return build_papers_detail(lead, user) if lead.papers and can_view else None
