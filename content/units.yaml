# The 32 units in reading order, each with its closed list of topics.
# Learners' records point at these ids, so they never change.
- id: basic-law
  subject: basic
  title: 基礎法学
  topics: [法の分類・法源, 法の効力・適用, 法の解釈・法令用語, 法思想・法制史, 裁判制度, 紛争解決・刑事法の基礎]
- id: constitution-general
  subject: constitution
  title: 総論・人権総論・平等
  topics: [憲法総論・天皇・平和主義, 人権の享有主体, 人権の限界・私人間効力, 幸福追求権, 法の下の平等]
- id: constitution-mental-freedom
  subject: constitution
  title: 精神的自由
  topics: [思想・良心の自由, 信教の自由・政教分離, 表現の自由, 集会・結社の自由, 学問の自由]
- id: constitution-other-rights
  subject: constitution
  title: その他の人権
  topics: [経済的自由, 人身の自由, 社会権, 参政権, 国務請求権・国民の義務]
- id: constitution-government
  subject: constitution
  title: 統治
  topics: [国会, 内閣, 裁判所, 違憲審査, 財政, 地方自治・憲法改正]
- id: admin-principles
  subject: admin
  title: 基本原理・行政組織
  topics: [法律による行政・一般原則, 行政上の法律関係, 行政組織, 公務員, 公物]
- id: admin-acts
  subject: admin
  title: 行政行為・裁量
  topics: [行政行為の種類・効力, 行政行為の瑕疵, 行政行為の取消し・撤回, 行政行為の附款, 行政裁量]
- id: admin-instruments
  subject: admin
  title: 行政立法・契約・計画・強制
  topics: [行政立法, 行政契約, 行政計画, 行政調査, 強制執行・即時強制, 行政罰]
- id: admin-procedure
  subject: admin
  title: 行政手続法
  topics: [目的・定義・適用除外, 申請に対する処分, 不利益処分, 聴聞・弁明, 行政指導・処分等の求め, 届出・意見公募手続]
- id: admin-appeals
  subject: admin
  title: 行政不服審査法
  topics: [審査請求の対象・要件, 審理員・審理手続, 審査請求と執行停止, 行政不服審査会・裁決, 再調査の請求・再審査請求, 不服申立ての教示]
- id: admin-revocation-suit
  subject: admin
  title: 取消訴訟
  topics: [処分性, 原告適格, 訴えの利益, 取消訴訟の手続, 取消訴訟と執行停止, 取消訴訟の判決]
- id: admin-other-suits
  subject: admin
  title: その他の行政訴訟
  topics: [訴訟類型, 無効等確認・不作為の違法確認, 義務付け・差止め, 当事者訴訟・争点訴訟, 民衆訴訟・機関訴訟, 仮の救済・訴訟の教示]
- id: admin-state-liability
  subject: admin
  title: 国家賠償・損失補償
  topics: [公権力の行使による責任, 営造物の責任, 賠償責任者・民法との関係, 損失補償]
- id: admin-local-government
  subject: admin
  title: 地方自治法
  topics: [地方公共団体の種類・事務, 住民・直接請求, 条例・規則, 議会・執行機関, 財務・住民訴訟・公の施設, 国の関与・団体間の協力]
- id: admin-disclosure
  subject: admin
  title: 情報公開・公文書管理
  topics: [行政文書の開示請求, 不開示情報, 不開示決定の争い方, 公文書管理]
- id: civil-persons
  subject: civil
  title: 人・意思表示
  topics: [基本原則・権利能力・失踪, 制限行為能力者, 法人・物, 法律行為・意思表示, 無効・取消し]
- id: civil-agency-prescription
  subject: civil
  title: 代理・時効
  topics: [代理, 無権代理・表見代理, 条件・期限・期間, 時効の援用・完成猶予・更新, 取得時効・消滅時効]
- id: civil-property
  subject: civil
  title: 物権
  topics: [物権総論, 不動産物権変動, 動産物権変動・占有, 所有権・相隣関係, 共有, 用益物権]
- id: civil-security
  subject: civil
  title: 担保物権
  topics: [留置権, 先取特権, 質権, 抵当権, 根抵当権, 譲渡担保・所有権留保]
- id: civil-obligations
  subject: civil
  title: 債権の効力・責任財産
  topics: [債権の目的, 債務不履行・受領遅滞, 債権者代位権, 詐害行為取消権]
- id: civil-parties-discharge
  subject: civil
  title: 多数当事者・譲渡・消滅
  topics: [連帯債務・不可分債務, 保証, 債権譲渡・債務引受, 弁済, 相殺・更改・免除・混同]
- id: civil-contracts
  subject: civil
  title: 契約
  topics: [契約の成立・効力・解除, 贈与・売買・交換, 消費貸借・使用貸借, 賃貸借, 雇用・請負・委任, 寄託・組合・その他の契約]
- id: civil-torts
  subject: civil
  title: 事務管理・不当利得・不法行為
  topics: [事務管理, 不当利得, 不法行為の成立, 特殊の不法行為, 不法行為の効果]
- id: civil-family
  subject: civil
  title: 親族
  topics: [親族・婚姻, 離婚, 実子, 養子, 親権, 後見・扶養]
- id: civil-succession
  subject: civil
  title: 相続
  topics: [相続人・相続分, 相続の効力・遺産分割, 相続の承認・放棄, 遺言, 配偶者居住権, 遺留分・特別の寄与]
- id: commercial-code
  subject: commercial
  title: 商法
  topics: [商人・商業登記, 商号・営業譲渡, 商業使用人・代理商, 商行為・商事売買, 各種の営業]
- id: commercial-shares
  subject: commercial
  title: 設立・株式
  topics: [会社総則, 株式会社の設立, 株主の権利・種類株式, 株式の譲渡・自己株式, 株式の発行・併合・分割]
- id: commercial-organs
  subject: commercial
  title: 機関・計算・組織再編
  topics: [株主総会, 取締役・取締役会, 監査機関・機関設計, 役員等の責任, 計算・剰余金の配当, 持分会社・組織再編・解散]
- id: general-society
  subject: general
  title: 政治・経済・社会
  topics: [政治制度・選挙, 行政改革・地方自治, 国際政治, 財政・金融, 経済・貿易, 社会保障・労働・環境]
- id: general-statutes
  subject: general
  title: 諸法令
  topics: [行政書士の業務・資格・登録, 行政書士の義務・監督, 行政書士法人・行政書士会, 戸籍法, 住民基本台帳法]
- id: general-information
  subject: general
  title: 情報通信・個人情報保護
  topics: [個人情報の定義, 個人情報取扱事業者の義務, 行政機関等と個人情報, 情報通信の法律, 情報通信の用語]
- id: general-reading
  subject: general
  title: 文章理解
  topics: [空欄補充, 並べ替え, 内容把握]
