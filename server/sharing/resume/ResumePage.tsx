import type { ReactElement } from 'react';

import { buildMailUrl, buildPhoneUrl } from '@contract/formatting';
import { usePage } from '../../pages/pageContext';
import PageLayout from '../../pages/PageLayout';
import type { PublicProfile, PublicResume } from './publicResume';
import ResumeFacts from './ResumeFacts';
import ResumeList from './ResumeList';
import {
  describeProfile,
  toExperienceRow,
  toGameRow,
  toTrainingRow,
} from './resumeText';

interface ResumePageProps {
  resume: PublicResume;
  qrCodeUrl: string;
}

function ResumeHero({
  resume: { profile, photoUrl },
  qrCodeUrl,
}: ResumePageProps): ReactElement {
  const page = usePage();
  return (
    <div className="identity">
      {photoUrl && <img className="photo" src={photoUrl} alt="" />}
      <div>
        <h1>{profile.displayName}</h1>
        <p>{describeProfile(page, profile)}</p>
      </div>
      <figure className="qr-code">
        <img src={qrCodeUrl} alt={page.t('sharing.resume.qrCode')} />
        <figcaption>{page.t('sharing.resume.scan')}</figcaption>
      </figure>
    </div>
  );
}

function ContactLinks({
  contactEmail,
  contactPhone,
}: PublicProfile): ReactElement {
  return (
    <div className="contact">
      {contactEmail && <a href={buildMailUrl(contactEmail)}>{contactEmail}</a>}
      {contactPhone && <a href={buildPhoneUrl(contactPhone)}>{contactPhone}</a>}
    </div>
  );
}

function HighlightGallery({ highlights }: PublicResume): ReactElement {
  const { t } = usePage();
  return (
    <section>
      <h2>{t('sharing.resume.highlights')}</h2>
      <div className="gallery">
        {highlights.map(({ id, title, videoUrl, thumbUrl }) => (
          <figure key={id}>
            <video
              className="screen-only"
              src={videoUrl}
              poster={thumbUrl}
              aria-label={title}
              preload="none"
              controls
              playsInline
            />
            <img className="print-only" src={thumbUrl} alt="" />
            <figcaption>{title}</figcaption>
          </figure>
        ))}
      </div>
    </section>
  );
}

export default function ResumePage({
  resume,
  qrCodeUrl,
}: ResumePageProps): ReactElement {
  const page = usePage();
  const { t, publicUrl } = page;
  const { profile } = resume;
  const head = (
    <>
      <meta name="robots" content="noindex, nofollow" />
      <link rel="stylesheet" href={`${publicUrl}/assets/resume.css`} />
      <link
        rel="stylesheet"
        href={`${publicUrl}/assets/resume_print.css`}
        media="print"
      />
    </>
  );
  return (
    <PageLayout
      title={profile.displayName}
      color={profile.color}
      head={head}
      hero={<ResumeHero resume={resume} qrCodeUrl={qrCodeUrl} />}>
      <ResumeFacts {...resume} />
      {profile.bio && <p className="bio user-text">{profile.bio}</p>}
      <ContactLinks {...profile} />
      {resume.highlights.length > 0 && <HighlightGallery {...resume} />}
      <div className="lists">
        <ResumeList
          title={t('sharing.resume.experience')}
          rows={resume.experience.map(item => toExperienceRow(page, item))}
        />
        <ResumeList
          title={t('sharing.resume.training')}
          rows={resume.training.map(item => toTrainingRow(page, item))}
        />
        <ResumeList
          title={t('sharing.resume.games')}
          rows={resume.upcomingGames.map(item => toGameRow(page, item))}
        />
      </div>
      <p className="page-url muted print-only">{resume.url}</p>
    </PageLayout>
  );
}
