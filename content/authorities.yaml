# Laws that may be cited, by the name that citations use.
laws:
  - デジタル手続法
  - 不正アクセス禁止法
  - 会社法
  - 住民基本台帳法
  - 個人情報保護法
  - 借地借家法
  - 公文書管理法
  - 公職選挙法
  - 内閣府設置法
  - 内閣法
  - 商法
  - 国会法
  - 国家公務員法
  - 国家行政組織法
  - 国家賠償法
  - 土地収用法
  - 地方公務員法
  - 地方自治法
  - 情報公開法
  - 情報流通プラットフォーム対処法
  - 憲法
  - 戸籍法
  - 民法
  - 法の適用に関する通則法
  - 番号法
  - 行政不服審査法
  - 行政事件訴訟法
  - 行政代執行法
  - 行政手続法
  - 行政書士法
  - 行政書士法施行規則
  - 裁判員法
  - 裁判所法
  - 電子署名法

# Real authorities that the reference corpus does not hold, each with the reason for citing it.
outside:
  - name: 最判昭和48年10月18日
    reason: The court records lack this judgment on full compensation (民集27巻9号1210頁), so it was checked against the judgment's text.
  - name: 家事事件手続法
    reason: The rule that conciliation must precede a divorce suit stands in this law, and the exam has asked it with the Civil Code's divorce rules.
  - name: 最大判令和6年7月3日
    reason: This judgment on the former Eugenic Protection Act is later than the court records. The textbook mentions it, and no question rests on it.
  - name: 行政不服審査法施行令
    reason: The number of copies of a review request and the written proof of a representative's authority stand in this order.
  - name: 国税通則法
    reason: This law says which rules of the Administrative Procedure Act apply to national tax dispositions.
  - name: 生活保護法
    reason: This law says which rules of the Administrative Procedure Act apply when public assistance is ended.
  - name: 最判令和7年6月27日
    reason: This judgment on the cut in public assistance standards is later than the court records. The textbook mentions it, and no question rests on it.
